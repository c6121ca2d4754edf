export type { Drawing, ImageFormat } from './drawing';
export { drawFamily, type DrawnFamily } from './family';
export type { DrawingFault } from './faults';
export { drawLine, drawTitle } from './lines';
