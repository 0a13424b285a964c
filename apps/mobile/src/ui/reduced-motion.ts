import { AccessibilityInfo } from 'react-native';

let isReduced = false;

function setIsReduced(value: boolean) {
  isReduced = value;
}

// Read at startup: the result is asynchronous, and a sheet needs it for its first frame.
void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);

export function isMotionReduced(): boolean {
  return isReduced;
}
