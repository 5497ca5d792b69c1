/** Screens draw their own header and background. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
