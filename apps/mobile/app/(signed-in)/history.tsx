import { Redirect } from 'expo-router';

/** Keeps earlier links and bookmarks working. */
export default function HistoryLink() {
  return <Redirect href="/over-time?view=so-far" />;
}
