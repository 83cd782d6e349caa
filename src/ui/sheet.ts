export { DraggableSheet as Sheet } from './draggable-sheet';
