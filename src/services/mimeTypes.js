export const MIME_TYPES = { json: 'application/json', csv: 'text/csv', pdf: 'application/pdf' };
