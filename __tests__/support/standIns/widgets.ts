// expo-widgets, which keeps what iOS would be handed.
export const iosWidget = { name: '', layout: '', timeline: [] };

export function createWidget(name, layout) {
  Object.assign(iosWidget, { name, layout });
  return { updateTimeline: (timeline) => void (iosWidget.timeline = timeline) };
}
