const RETRY_MS = 1000;

/**
 * Passes on the program's reports of changed files. Whenever the connection comes or goes, the
 * listener gets null: it then looks for itself, and so finds what it missed or that it is offline.
 */
export function followChanges(url: string, listener: (paths: readonly string[] | null) => void) {
  let source: EventSource;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let lost = false;
  const lookAgain = () => listener(null);

  function connect() {
    source = new EventSource(url);
    source.onmessage = (event) => listener(JSON.parse(event.data) as string[] | null);
    source.onopen = () => {
      lost = false;
      lookAgain();
    };
    // EventSource's own retries stop for good at the first refusal.
    source.onerror = () => {
      source.close();
      retry = setTimeout(connect, RETRY_MS);
      if (!lost) lookAgain();
      lost = true;
    };
  }

  connect();
  addEventListener('online', lookAgain);
  addEventListener('offline', lookAgain);
  return () => {
    source.close();
    clearTimeout(retry);
    removeEventListener('online', lookAgain);
    removeEventListener('offline', lookAgain);
  };
}
