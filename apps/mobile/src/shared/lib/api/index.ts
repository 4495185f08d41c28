export { apiUrl } from './address';
export { type Answers, answersSlice } from './answers';
export { api } from './api';
export { isTemporary, isUnreachable, refusalOf, useFailureText } from './failure';
export {
  type Answer,
  refetchShown,
  useAnswer,
  useOffline,
  useOverview,
  useProfile,
  useServerInfo,
} from './hooks';
export { keepAnswers, showAsSaved } from './keep-answers';
export { type Before, pagesOf, usePages } from './pages';
export { offlineChanged, offlineSlice } from './reachability';
export { useStaleSince } from './staleness';
export { ALL_TAGS, MORTGAGE_TAGS } from './tags';
export { useUpdateProfileMutation } from './update-profile';
