/** Resolves with the markup of each shown control that lacks a role or a name. */
export function listUnlabeledControls(page) {
  return page
    .locator('[tabindex="0"], button, input, textarea')
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(control => !control.closest('[aria-hidden="true"]'))
        .filter(control => {
          const hasRole = control.matches('[role], button, input, textarea');
          const name = control.ariaLabel ?? control.textContent;
          // An icon is a private-use character, which is no name.
          return !hasRole || !/[\p{L}\p{N}]/u.test(name);
        })
        .map(control => control.outerHTML.slice(0, 300)),
    );
}
