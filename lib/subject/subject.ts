/** Where the subject is, in fractions of the picture. */
export interface SubjectBox {
  /** The horizontal centre of the topmost part of the silhouette. */
  headX: number;
  top: number;
  left: number;
  right: number;
  /** The width of the silhouette in the head's row. It is absent where the background hides the silhouette. */
  headWidth?: number;
}

export interface SubjectSample {
  atMs: number;
  /** Null when the estimator is unsure. */
  box: SubjectBox | null;
}
