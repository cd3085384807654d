export const API_ORIGIN: string = window.location.origin;
