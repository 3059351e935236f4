/** Everything that Pro unlocks. All else is free, with no limit on count. */
export const PRO_FEATURES = {
  handOff: 'Hand tasks off to Claude, ChatGPT or Gemini',
  export: 'Export your notes as one Markdown file',
  graph: 'See how your notes connect in the graph',
  history: 'Read and restore earlier versions of a note',
  fonts: 'Give each note its own font',
} as const;

export type ProFeature = keyof typeof PRO_FEATURES;
