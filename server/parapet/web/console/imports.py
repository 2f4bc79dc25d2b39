"""The import pages of a console section: upload, preview, confirmation and templates."""

import io

from flask import (
    Blueprint,
    current_app,
    flash,
    g,
    redirect,
    render_template,
    request,
    send_file,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired
from itsdangerous import BadData, URLSafeSerializer
from wtforms import SelectField

from parapet.exports.csv_writer import write_csv
from parapet.exports.import_template import write_xlsx_template
from parapet.parsing.time_zones import get_time_zone_choices
from parapet.presentation.formatting import format_count
from parapet.services.imports.plans import ImportType, Plan, run_import
from parapet.services.imports.spreadsheets import ImportFileError
from parapet.services.imports.tables import MAX_ROW_COUNT, Table, TableRow, read_table


class UploadForm(FlaskForm):
    file = FileField(
        "Spreadsheet",
        [FileRequired("Choose a file.")],
        description=f"CSV or XLSX, up to {MAX_ROW_COUNT:,} rows and 4\u00a0MB.",
    )
    time_zone = SelectField(
        "Time zone for new projects that name none",
        choices=get_time_zone_choices,
    )


def add_import_routes(blueprint: Blueprint, import_type: ImportType, list_endpoint: str) -> None:
    @blueprint.route("/import", methods=["GET", "POST"])
    def preview_import() -> ResponseReturnValue:
        form = UploadForm(time_zone=g.admin.org.default_time_zone)
        if not import_type.needs_time_zone:
            del form.time_zone
        if form.validate_on_submit():
            try:
                table = read_table(
                    form.file.data.read(), import_type.columns, import_type.required_column
                )
            except ImportFileError as error:
                form.file.errors = [str(error)]
            else:
                time_zone = form.data.get("time_zone", "")
                plan = import_type.build_plan(g.admin, table.rows, time_zone)
                return _render_preview(import_type, table, time_zone, plan)
        return render_template("console/import_upload.html", import_type=import_type, form=form)

    @blueprint.post("/import/confirm")
    def confirm_import() -> ResponseReturnValue:
        try:
            rows, ignored_headings, time_zone, digest = _create_serializer(import_type).loads(
                request.form.get("preview", "")
            )
        except BadData:
            flash("That preview is no longer valid. Choose the file again.", "error")
            return redirect(url_for(".preview_import"))
        table = Table([TableRow(*row) for row in rows], ignored_headings)
        plan, is_stored = run_import(import_type, g.admin, table.rows, time_zone, digest)
        if is_stored:
            flash(_describe_result(import_type, plan), "success")
        elif plan.get_rows("create", "update"):
            flash(
                "Something changed since your preview, so nothing was imported. Check it again.",
                "warning",
            )
            return _render_preview(import_type, table, time_zone, plan)
        else:  # The confirmation was sent twice.
            flash("This file has been imported.", "success")
        return redirect(url_for(list_endpoint))

    @blueprint.get("/import/template.<any(csv, xlsx):extension>")
    def download_template(extension: str) -> ResponseReturnValue:
        headings = [column.label for column in import_type.columns if column.hint]
        content = write_csv([headings]) if extension == "csv" else write_xlsx_template(headings)
        file_name = f"parapet-{import_type.noun}s.{extension}"
        return send_file(io.BytesIO(content), as_attachment=True, download_name=file_name)


def _create_serializer(import_type: ImportType) -> URLSafeSerializer:
    """The preview page carries the rows, compressed and signed, so the server stores nothing."""
    salt = f"import-{import_type.noun}-{g.admin.id}"
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt)


def _render_preview(import_type: ImportType, table: Table, time_zone: str, plan: Plan) -> str:
    payload = _create_serializer(import_type).dumps([*table, time_zone, plan.calculate_digest()])
    return render_template(
        "console/import_preview.html",
        import_type=import_type,
        plan=plan,
        ignored_headings=table.ignored_headings,
        payload=payload,
    )


def _describe_result(import_type: ImportType, plan: Plan) -> str:
    counts = plan.count_actions()
    return (
        f"Created {format_count(counts['create'], import_type.noun)}, "
        f"updated {counts['update']:,} and skipped {counts['skip'] + counts['unchanged']:,}."
    )
