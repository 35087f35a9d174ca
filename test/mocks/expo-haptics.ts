export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };

export const impactAsync = jest.fn(async () => {});
