import workerpool from 'workerpool';
import { registerFonts } from './paintCommands';
import { listBoardImages, renderBoard } from './renderBoard';

const BOARD_TASKS = { listBoardImages, renderBoard };
export type BoardTasks = typeof BOARD_TASKS;

registerFonts();
workerpool.worker(BOARD_TASKS);
