import { useRef, useState } from 'react';
import { messageOf } from '../../domain/refusal';

type Status = { waiting?: boolean; notice?: string; error?: string };

/** One call to the store at a time. Cancelling only stops the wait: a purchase may still land. */
export function useStoreCall() {
  const [status, setStatus] = useState<Status>({});
  const latest = useRef(0);

  const cancel = () => {
    latest.current++;
    setStatus({});
  };

  /** `work` may resolve with something to tell the user. */
  const call = async (work: () => Promise<string | void>) => {
    const turn = ++latest.current;
    setStatus({ waiting: true });
    const ended = await work().then(
      (notice) => ({ notice: notice || undefined }),
      (error) => ({ error: messageOf(error) }),
    );
    if (turn === latest.current) setStatus(ended);
  };

  return { ...status, call, cancel };
}
