import workerpool from 'workerpool';
import { detectMimeType } from './detectMimeType';
import { countPdfPages, renderPdfPage, resizeImage } from './pageImages';

const ASSET_TASKS = { detectMimeType, countPdfPages, renderPdfPage, resizeImage };
export type AssetTasks = typeof ASSET_TASKS;

workerpool.worker(ASSET_TASKS);
