export { PanelScreen as default } from '../../features/panel/panel-screen';
