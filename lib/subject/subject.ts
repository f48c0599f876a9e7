/** Where the subject is, in fractions of the picture. */
export interface SubjectBox {
  /** The horizontal centre of the topmost part of the silhouette. */
  headX: number;
  top: number;
  left: number;
  right: number;
}

export interface SubjectSample {
  atMs: number;
  /** Null when the estimator is unsure. */
  box: SubjectBox | null;
}
