/** Takes HTML in a POST and answers with a PDF. */
export const PRINT_ROUTE = '/print-pdf';
