export interface PhotoService {
  STARTER?: never;
}
