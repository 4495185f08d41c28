export { apiUrl } from './address';
export { answerForgotten, answerKey, answersSlice } from './answers';
export { ALL_TAGS, api, MORTGAGE_TAGS, useUpdateProfileMutation } from './api';
export { isUnreachable, refusalOf, useFailureText } from './failure';
export {
  type Answer,
  useAnswer,
  useLastUpdated,
  useOffline,
  useOverview,
  useProfile,
  useServerInfo,
} from './hooks';
export { type Before, pagesOf, usePages } from './pages';
export { offlineChanged, offlineSlice } from './reachability';
