import type { Feature } from '../../feature.ts';
import { downloadSchoolArchiveHandler } from './archive.ts';
import { downloadClassBookHandler } from './class-book.ts';
import { downloadListHandler } from './lists.ts';

export const exportsFeature: Feature = {
  handlers: [downloadClassBookHandler, downloadListHandler, downloadSchoolArchiveHandler],
};
