export { AddStudentsScreen as default } from '../../../features/roster/add-students-screen';
