export { GradingSheet as default } from '../features/belts/grading-sheet';
