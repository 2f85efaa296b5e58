export interface Growing {
  /** Absent at the end of the list. */
  showMore?: (() => void) | null;
  loadingMore?: boolean;
}

export interface Page<Row> extends Growing {
  rows: Row[];
}
