import workerpool from 'workerpool';
import { registerFonts } from './paintCommands';
import { renderBoard, renderBoardOrListImages } from './renderBoard';

const BOARD_TASKS = { renderBoard, renderBoardOrListImages };
export type BoardTasks = typeof BOARD_TASKS;

registerFonts();
workerpool.worker(BOARD_TASKS);
