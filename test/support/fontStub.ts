/** Stands in for a font file, which Jest cannot load. */
export default 1;
