export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** In pixels, clockwise from the top left of the text. */
  cornerPoints: [Point, Point, Point, Point];
}
