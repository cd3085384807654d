export interface ReplyNotification {
  /** The comment's id. */
  id: string;
  postId: string;
  title: string;
  body: string;
  /** Where in the app a tap leads. */
  path: string;
}

/** The system's notifications. The device makes each one itself, so no push service takes part. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, unless that has been answered for good. */
  requestPermission(): Promise<boolean>;
  show(notification: ReplyNotification): Promise<void>;
  dismissForPost(postId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also tells of the tap that started the app. The result stops the listening. */
  onTap(open: (path: string) => void): () => void;
}
