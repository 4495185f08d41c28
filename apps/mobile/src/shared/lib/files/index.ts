export { forgetSavedFiles, saveJsonFile } from './save';
