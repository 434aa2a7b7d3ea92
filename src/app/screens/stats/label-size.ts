/** A chart's text in pixels, at this percent of the normal text size. It is apart from the charts, which load later. */
export const labelSize = (textSize: number): number => (12 * textSize) / 100;
