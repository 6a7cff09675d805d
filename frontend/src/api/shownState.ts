interface QueryState<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
}

/**
 * The parts of a query's state that a screen shows. A refetch behind an answer counts only if it is watched,
 * so that one which finds nothing new redraws nothing.
 */
export function shownState<Data>(
  { data, currentData, error, isError, isFetching }: QueryState<Data>,
  watchesRefetch: boolean,
): QueryState<Data> {
  return {
    data,
    currentData,
    error,
    isError,
    isFetching: isFetching && (watchesRefetch || currentData === undefined),
  };
}
