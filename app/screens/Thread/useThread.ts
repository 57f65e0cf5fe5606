import {
  api,
  getErrorMessage,
  getPageItems,
  type QueryState,
  type Thread,
  THREAD_STATUSES,
  type UpdateThreadRequest,
} from '@/api';
import { type RootState, useAppDispatch, useAppSelector, useToast } from '@/store';

function selectListedThread(state: RootState, threadId: string): Thread | undefined {
  const listedThreads = THREAD_STATUSES.flatMap(
    (status) => getPageItems(api.endpoints.listThreadPages.select({ status })(state).data) ?? [],
  );
  return listedThreads.find(({ id }) => id === threadId);
}

/** Starts from the list's copy, so that a listed thread opens at once and offline. */
export function useThread(threadId: string): { thread: Thread | undefined; query: QueryState } {
  const query = api.useGetThreadQuery({ id: threadId });
  const listedThread = useAppSelector((state) => selectListedThread(state, threadId));
  return { thread: query.data ?? listedThread, query };
}

interface ThreadUpdater {
  /** Shows `successMessage`, or the error, as a toast. */
  saveThread: (request: UpdateThreadRequest, successMessage: string) => Promise<void>;
  isSaving: boolean;
}

export function useThreadUpdater(id: string): ThreadUpdater {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateThread, { isLoading }] = api.useUpdateThreadMutation();

  async function saveThread(
    updateThreadRequest: UpdateThreadRequest,
    successMessage: string,
  ): Promise<void> {
    const { data: thread, error } = await updateThread({ id, updateThreadRequest });
    if (thread) {
      dispatch(api.util.updateQueryData('getThread', { id }, () => thread));
    }
    showToast(thread ? successMessage : getErrorMessage(error));
  }

  return { saveThread, isSaving: isLoading };
}
