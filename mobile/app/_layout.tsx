import '../global.css';

export { AppRoot as default } from '@/components/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/components/shared/CrashScreen';
