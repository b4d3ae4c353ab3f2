import type { Area } from '../context';
import { accountsArea } from './accounts';
import { dashboardArea } from './dashboard';
import { documentsArea } from './documents';
import { filesArea } from './files';
import { recordsArea } from './records';
import { scheduleArea } from './schedule';
import { uploadsArea } from './uploads';

export const areas: Area[] = [
  accountsArea,
  filesArea,
  uploadsArea,
  documentsArea,
  recordsArea,
  scheduleArea,
  dashboardArea,
];
