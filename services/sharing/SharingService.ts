export interface SharingService {
  STARTER?: never;
}
