/** Presses the control with exactly the accessible `name`. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, {name, exact: true}).click();
}
