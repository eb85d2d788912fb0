const FEEDBACK_TYPE_BY_KIND = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  buzz: 'impactHeavy',
};

/** Creates the `haptics` service from react-native-haptic-feedback. */
export function createHaptics({HapticFeedback}) {
  return {
    trigger(kind) {
      HapticFeedback.trigger(FEEDBACK_TYPE_BY_KIND[kind], {
        // A full vibration on phones without a haptic engine suits an alert only.
        enableVibrateFallback: kind === 'buzz',
      });
    },
  };
}
