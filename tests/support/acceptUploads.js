/** Make the fake `server` attach each uploaded file to its record, as POST /media does. */
export function acceptUploads({ services, server }) {
  services.http.addRoute("POST /media", ({ body: { id, mediaType } }) => {
    const storedPhoto = mediaType === "photo" ? server.getRecord(id) : undefined;
    const photo = storedPhoto && { ...storedPhoto, remoteKey: id };
    if (photo) server.putRecords({ photos: [photo] });
    return { body: { remoteKey: id, photo } };
  });
}
