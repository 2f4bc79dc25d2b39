"""Keeps a heading on the page on which its content starts.

reportlab's own `keepWithNext` moves the whole of a long table or text, and leaves a gap.
"""

from reportlab.platypus import CondPageBreak, Flowable

from parapet.pdf import theme


class OpeningBreak(CondPageBreak):
    """Starts a new page unless `leads` and the first part of `flowable` fit on this one."""

    def __init__(self, leads: list[Flowable], flowable: Flowable) -> None:
        super().__init__(0)
        self.leads, self.flowable = leads, flowable

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        height = available_height - measure_height(self.leads) - self.flowable.getSpaceBefore()
        does_fit = height > 0 and (
            self.flowable.wrapOn(self.canv, available_width, height)[1] <= height
            or bool(self.flowable.splitOn(self.canv, available_width, height))
        )
        self.height = 0 if does_fit else theme.BODY_HEIGHT
        return super().wrap(available_width, available_height)


def keep_with_next(*flowables: Flowable) -> list[Flowable]:
    for flowable in flowables:
        flowable.keepWithNext = True
    return list(flowables)


def protect_openings(story: list[Flowable]) -> list[Flowable]:
    """Replace each run of `keepWithNext` flags by an `OpeningBreak` before the run.

    A `CondPageBreak` within a run moves before the run.
    """
    result: list[Flowable] = []
    leads: list[Flowable] = []
    for flowable in story:
        if isinstance(flowable, CondPageBreak):
            result.append(flowable)
        elif flowable.getKeepWithNext():
            flowable.keepWithNext = False
            leads.append(flowable)
        else:
            result += [OpeningBreak(leads, flowable), *leads, flowable] if leads else [flowable]
            leads = []
    return [*result, *leads]


def measure_height(flowables: list[Flowable], width: float = theme.CONTENT_WIDTH) -> float:
    return sum(
        flowable.wrap(width, theme.BODY_HEIGHT)[1]
        + flowable.getSpaceBefore()
        + flowable.getSpaceAfter()
        for flowable in flowables
    )
