/** A file to send, and the email that carries it. */
export type ExportDocument = {
    fileName: string;
    mimeType: 'text/csv' | 'application/pdf';
    /** The text of a CSV file, or the HTML that a PDF is printed from. */
    content: string;
    subject: string;
    body: string;
};
