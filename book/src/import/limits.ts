export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 40 * MEGABYTE;
/** The total size of a workbook's XML parts. */
export const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
/** Rows times columns of one worksheet, empty cells included. */
export const MAX_SHEET_CELL_COUNT = 50_000_000;
export const MAX_COLUMN_COUNT = 500;
/** Excel's own limit. */
export const MAX_CELL_LENGTH = 32_767;
export const MAX_ROW_COUNTS = { clients: 5_000, appointments: 100_000 } as const;
