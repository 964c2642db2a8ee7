// These functions run in the page.

/** Every text and accessible name on show. */
export function shownTexts() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...top.querySelectorAll('*')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
      ...[...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.data),
    ])
    .filter((text) => text?.trim());
}

/** A browser has no font size setting that reaches the app, so this does what a phone's would. */
export function scaleText(scale) {
  const texts = [...document.querySelectorAll('[dir=auto], input')].filter(
    (element) => !/Material/.test(getComputedStyle(element).fontFamily),
  );
  const sizes = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  texts.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

/** Text that leaves the screen or its box, is cut short, or lies over other text. */
export function layoutFaults() {
  const SLACK = 2;
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const ancestorsOf = (element) =>
    element && element !== top ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const isBox = (element) =>
    getComputedStyle(element).borderLeftWidth !== '0px' || getComputedStyle(element).overflow === 'hidden';

  const texts = [...top.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && /[\p{L}\p{N}]/u.test(element.textContent))
    .filter(
      (element) =>
        !element.closest('[data-testid=toast]') && !ancestorsOf(element).some((other) => scrolls(other, 'X')),
    )
    .map((element) => {
      const ancestors = ancestorsOf(element.parentElement);
      const scroller = ancestors.find((other) => scrolls(other, 'Y'));
      const boxes = ancestors.slice(0, scroller ? ancestors.indexOf(scroller) : undefined).filter(isBox);
      return { element, scroller, boxes, text: element.textContent, area: element.getBoundingClientRect() };
    });

  return texts.flatMap(({ element, scroller, boxes, text, area }, index) => {
    const leaves = (outer) =>
      area.left < outer.left - SLACK ||
      area.right > outer.right + SLACK ||
      area.top < outer.top - SLACK ||
      area.bottom > outer.bottom + SLACK;
    const covers = (other) =>
      other.scroller === scroller &&
      Math.min(area.right, other.area.right) - Math.max(area.left, other.area.left) > SLACK &&
      Math.min(area.bottom, other.area.bottom) - Math.max(area.top, other.area.top) > SLACK;
    const screen = {
      left: 0,
      right: innerWidth,
      top: scroller ? -Infinity : 0,
      bottom: scroller ? Infinity : innerHeight,
    };
    const faults = {
      'leaves the screen': leaves(screen),
      'leaves its box': boxes.some((box) => leaves(box.getBoundingClientRect())),
      'is cut short':
        element.scrollWidth > element.clientWidth + SLACK ||
        (isBox(element) && element.scrollHeight > element.clientHeight * 1.25),
      'lies over other text': texts.slice(index + 1).some(covers),
    };
    return Object.keys(faults).flatMap((fault) => (faults[fault] ? { text, fault } : []));
  });
}

/** The names of whatever can be tapped and is smaller than a thumb. */
export function smallTargets() {
  const tappable =
    'input, [role=button], [role=switch], [role=radio], [role=tab], [role=slider], [role=link], [role=checkbox]';
  return [...document.querySelectorAll(tappable)]
    .filter(
      (element) => element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.getAttribute('aria-label') ?? element.textContent);
}
