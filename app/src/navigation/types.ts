import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams } from './routes/accounts.routes';
import type { ConnectParams } from './routes/connect.routes';
import type { DocumentsParams } from './routes/documents.routes';
import type { FilesParams } from './routes/files.routes';
import type { RecordsParams } from './routes/records.routes';
import type { ScheduleParams } from './routes/schedule.routes';
import type { UploadsParams } from './routes/uploads.routes';

export type RouteParams = AccountsParams &
  ConnectParams &
  FilesParams &
  UploadsParams &
  DocumentsParams &
  RecordsParams &
  ScheduleParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the same
    interface RootParamList extends RouteParams {}
  }
}
