/** The downloadable documents of a report, by file extension. */
export const DOCUMENT_FORMATS = {
  pdf: {
    mimeType: "application/pdf",
    getPath: (reportId, units) => `/reports/${reportId}/pdf?units=${units}`,
  },
  zip: { mimeType: "application/zip", getPath: (reportId) => `/reports/${reportId}/photos.zip` },
  csv: {
    mimeType: "text/csv",
    getPath: (reportId, units) => `/takeoffs/${reportId}/export?format=csv&units=${units}`,
  },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    getPath: (reportId, units) => `/takeoffs/${reportId}/export?format=xlsx&units=${units}`,
  },
};
