import {Dimensions} from 'react-native';

/**
 * Emulates the system font scale, which react-native-web lacks. As on a phone, it multiplies the
 * font size and line height of each Text and TextInput, within `allowFontScaling` and
 * `maxFontSizeMultiplier`, and `Dimensions` reports it.
 */

const TEXT_SELECTOR = '[class*="css-text"]';
const SCALED_ATTRIBUTE = 'data-font-scaled';

let fontScale = 1;

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's fiber. */
function getTextProp(element, name) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  // The components between `element` and its parent DOM element include its Text.
  let fiber = element[fiberKey].return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.[name] !== undefined) {
      return fiber.memoizedProps[name];
    }
    fiber = fiber.return;
  }
  const parentText = element.parentElement.closest(TEXT_SELECTOR);
  return parentText ? getTextProp(parentText, name) : undefined;
}

function getMultiplier(element) {
  if (getTextProp(element, 'allowFontScaling') === false) {
    return 1;
  }
  return Math.min(
    fontScale,
    getTextProp(element, 'maxFontSizeMultiplier') || Infinity,
  );
}

function scaleLength(length, multiplier) {
  return length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
}

function scaleTextElements() {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  const metrics = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  });
  for (const {element, fontSize, lineHeight} of metrics) {
    const multiplier = getMultiplier(element);
    element.style.setProperty('--font-size', scaleLength(fontSize, multiplier));
    element.style.setProperty(
      '--line-height',
      scaleLength(lineHeight, multiplier),
    );
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

// Registered before any component's listener, so that every component reads the scale.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** Applies `nextFontScale` to current and future text. Call it at most once per page. */
export function setFontScale(nextFontScale) {
  fontScale = nextFontScale;
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[${SCALED_ATTRIBUTE}] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets = [styleSheet];
  new MutationObserver(scaleTextElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
  scaleTextElements();
  window.visualViewport.dispatchEvent(new Event('resize'));
}
