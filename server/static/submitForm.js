/* global document */
// Mail scanners fetch a link without running scripts, so only a real visit posts the form.
document.forms[0].submit();
