// Props that tell the keyboard's handlers in a browser what a view is. Phones ignore them.

/** One row of a recycling list, where the page's order is not the list's. */
export const listRow = (index: number): object => ({ dataSet: { row: index } });

/** The control that arrow keys land on in a row, if not its first. */
export const ROW_TARGET: object = { dataSet: { rowTarget: true } };
