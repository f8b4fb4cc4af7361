/** A model-written lecture: paragraphs of utterances. */
export const SAMPLE_LECTURE = [
  [
    'Today we are looking at how cells turn glucose into energy they can use.',
    'It happens in three stages, and each one hands its products to the next.',
  ],
  [
    'Glycolysis comes first.',
    'It takes place in the cytoplasm and needs no oxygen.',
    'One glucose molecule gives two pyruvate and a net gain of two ATP.',
  ],
  [
    'The pyruvate then moves into the mitochondria, where the Krebs cycle strips it of electrons.',
    'Those electrons drive the transport chain, which makes most of the ATP.',
    'This will be on the exam.',
  ],
  [
    'So what happens when there is no oxygen at the end of the chain?',
    'The carriers stay full, and the cell has to empty them another way.',
    'Your muscles make lactate, and yeast makes ethanol.',
    'For next week, read the chapter on fermentation and bring your questions.',
  ],
];
