function createPdfFormat(audience) {
  return {
    extension: "pdf",
    mimeType: "application/pdf",
    getPath: (reportId, units) => `/reports/${reportId}/pdf?units=${units}&audience=${audience}`,
  };
}

/** The downloadable documents of a report. */
export const DOCUMENT_FORMATS = {
  pdf: createPdfFormat("customer"),
  insurerPdf: createPdfFormat("insurer"),
  zip: {
    extension: "zip",
    mimeType: "application/zip",
    getPath: (reportId) => `/reports/${reportId}/photos.zip`,
  },
  csv: {
    extension: "csv",
    mimeType: "text/csv",
    getPath: (reportId, units) => `/takeoffs/${reportId}/export?format=csv&units=${units}`,
  },
  xlsx: {
    extension: "xlsx",
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    getPath: (reportId, units) => `/takeoffs/${reportId}/export?format=xlsx&units=${units}`,
  },
};
