// All of this loads before the first screen. What only forms need is in ./forms.
export { BeforeAfterTable } from './components/BeforeAfterTable';
export { Button, ButtonRow } from './components/Button';
export { Card } from './components/Card';
export { ConfirmDialog } from './components/ConfirmDialog';
export { Notice } from './components/Notice';
export { RoundButton } from './components/RoundButton';
export { IconTile, MenuRow, Rows, ValueRow } from './components/rows';
export { Sheet } from './components/Sheet';
export { Blank, Loaded, LoadFailed, Loading } from './components/states';
export { SwitchRow } from './components/SwitchRow';
export { Tag } from './components/Tag';
export { Text } from './components/Text';
export { TextField } from './components/TextField';
export { showToast, Toasts } from './components/toast';
export { KeyboardRoot } from './screens/keyboard';
export { Page } from './screens/Page';
export { DetailScreen, ListScreen, TabScreen } from './screens/shells';
export * from './theme';
