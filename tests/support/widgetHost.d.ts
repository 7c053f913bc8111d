/** Jest resolves this module to the `.ios` or `.android` file of the running project. */
export function createWidgetHost();
