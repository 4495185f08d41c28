// The package's types for its single toast lie apart from the code.
declare module 'react-native-toast-notifications/lib/commonjs/toast' {
  export { default } from 'react-native-toast-notifications/lib/typescript/toast';
}
