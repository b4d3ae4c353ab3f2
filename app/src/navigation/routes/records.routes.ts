import type { RouteTable } from '@navigation/route';

export type RecordsParams = {
  ResultList: { recordSetId: string };
  RecordDetail: { itemId: string };
  Designer: undefined;
};

export const recordsRoutes: Partial<RouteTable<RecordsParams>> = {};
