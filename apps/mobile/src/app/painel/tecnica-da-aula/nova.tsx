export { NewLessonScreen as default } from '../../../features/lessons/new-lesson-screen';
