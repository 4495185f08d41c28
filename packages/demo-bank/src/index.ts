export { type DemoBank, type DemoBankOptions, startDemoBank } from './bank';
export { signingPage } from './pages/routes';
export { relayPages } from './relay';
