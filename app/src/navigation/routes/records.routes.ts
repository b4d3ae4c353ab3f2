import type { RouteTable } from '@navigation/route';
import { DesignerScreen } from '@screens/DesignerScreen';
import { RecordAddScreen } from '@screens/RecordAddScreen';
import { RecordDetailScreen } from '@screens/RecordDetailScreen';
import { RecordEditScreen } from '@screens/RecordEditScreen';
import { RecordSetEditScreen } from '@screens/RecordSetEditScreen';
import { ResultListScreen } from '@screens/ResultListScreen';

export type RecordsParams = {
  ResultList: { recordSetId: string };
  RecordAdd: { recordSetId: string };
  RecordDetail: { itemId: string };
  RecordEdit: { itemId: string };
  Designer: undefined;
  RecordSetEdit: { recordSetId?: string } | undefined;
};

export const recordsRoutes: RouteTable<RecordsParams> = {
  ResultList: { screen: ResultListScreen, path: 'record-sets/:recordSetId', kind: 'top' },
  RecordAdd: { screen: RecordAddScreen, path: 'record-sets/:recordSetId/new', kind: 'form' },
  RecordDetail: { screen: RecordDetailScreen, path: 'entries/:itemId', kind: 'detail' },
  RecordEdit: { screen: RecordEditScreen, path: 'entries/:itemId/edit', kind: 'form' },
  Designer: { screen: DesignerScreen, path: 'designer', kind: 'top', access: 'admin' },
  RecordSetEdit: {
    screen: RecordSetEditScreen,
    path: 'designer/set/:recordSetId?',
    kind: 'form',
    access: 'admin',
  },
};
