"""Fictional members and posts for development."""

from dataclasses import dataclass, field, replace

from dev.server.pot_images import Form, Pot
from wareboard.models import Stage
from wareboard.schemas.posts import Atmosphere, LayerMethod, LayerType, ProcessDetails, ProcessLayer

MARA = "mara@example.com"
THEO = "theo@example.com"
MODERATOR = "moderator@example.com"
DISPLAY_NAME_BY_EMAIL = {MARA: "Mara Lindqvist", THEO: "Theo Okafor", MODERATOR: "Sample Studio"}

BOWL = Form(520, (190, 170, 520, 540, 570))
TEA_BOWL = Form(560, (190, 430, 440, 390, 400))
MUG = Form(700, (270, 350, 330, 270, 300), has_handle=True)
BOTTLE = Form(1120, (190, 340, 620, 420, -90, 70, 110))
MOON_JAR = Form(920, (200, 520, 640, 600, 200, 215))
PLANTER = Form(720, (300, 380, 420, 440))

FLOATING_BLUE_BOWL = Pot(BOWL, "#c9a57c", "#2f5590", "#ab9673")
TENMOKU_MUG = Pot(MUG, "#b98f68", "#46291b", "#d8c7a4", is_speckled=True, wall_color="#d5dad8")


@dataclass(frozen=True)
class SamplePost:
    author: str
    age_hours: int
    title: str
    stage: Stage
    caption: str
    pots: list[Pot]
    process: ProcessDetails | None = None
    liked_by: tuple[str, ...] = ()
    comments: list[tuple[str, str]] = field(default_factory=list)
    reports: list[tuple[str, str]] = field(default_factory=list)


def build_glaze(material: str, method: LayerMethod, coats: int, location: str) -> ProcessLayer:
    return ProcessLayer(
        material=material, type=LayerType.GLAZE, method=method, coats=coats, location=location
    )


def build_process(
    clay_body: str,
    cone: str | None = None,
    atmosphere: Atmosphere | None = None,
    *layers: ProcessLayer,
) -> ProcessDetails:
    return ProcessDetails(clay_body=clay_body, cone=cone, atmosphere=atmosphere, layers=[*layers])


# Oldest first.
SAMPLE_POSTS = [
    SamplePost(
        author=THEO,
        age_hours=150,
        title="Seconds sale",
        stage=Stage.FINISHED,
        caption="Planters at half price this weekend only. Message me to order!",
        pots=[Pot(PLANTER, "#b5653f", "#b96a44", "#eee6d6", gloss=0.1)],
        reports=[(MARA, "Spam or advertising")],
    ),
    SamplePost(
        author=MARA,
        age_hours=98,
        title="Shino tea bowl",
        stage=Stage.FINISHED,
        caption="Back of the gas kiln, bottom shelf. It went orange wherever the glaze was thin.",
        pots=[Pot(TEA_BOWL, "#8d6546", "#c9773f", "#efe3cf", gloss=0.3, is_speckled=True)],
        process=build_process(
            "Iron stoneware",
            "10",
            Atmosphere.REDUCTION,
            build_glaze("Shino", LayerMethod.POURED, 1, "All over"),
        ),
        liked_by=(THEO, MODERATOR),
    ),
    SamplePost(
        author=THEO,
        age_hours=52,
        title="Moon jar",
        stage=Stage.BISQUE,
        caption="Thrown in two halves, and the seam survived the bisque. Satin white or celadon?",
        pots=[Pot(MOON_JAR, "#e5bba4", "#e5bba4", "#ebc8b4", gloss=0, wall_color="#cfd4d6")],
        process=build_process("White stoneware"),
        liked_by=(MARA,),
        comments=[(MARA, "Satin white. Let the shape do the work.")],
    ),
    SamplePost(
        author=MARA,
        age_hours=27,
        title="Celadon bottle",
        stage=Stage.FINISHED,
        caption="Left the throwing rings in so that the celadon had somewhere to pool.",
        pots=[Pot(BOTTLE, "#ece6da", "#7fae9c", "#bcd6c6", wall_color="#e3dcd2")],
        process=build_process(
            "Porcelain",
            "10",
            Atmosphere.REDUCTION,
            build_glaze("Celadon", LayerMethod.DIPPED, 2, "All over"),
        ),
        liked_by=(THEO, MODERATOR),
    ),
    SamplePost(
        author=MARA,
        age_hours=9,
        title="Noodle bowl",
        stage=Stage.TRIMMED,
        caption="First of six. Trimming took off 140 g, and it finally feels right in the hand.",
        pots=[Pot(BOWL, "#a08568", "#a08568", "#b59c80", gloss=0.04, is_speckled=True)],
        process=build_process("Speckled buff"),
    ),
    SamplePost(
        author=THEO,
        age_hours=5,
        title="Morning mug",
        stage=Stage.FINISHED,
        caption="Oatmeal over tenmoku on the top third. It moved less than my test tile did.",
        pots=[TENMOKU_MUG, replace(TENMOKU_MUG, form=TEA_BOWL)],
        process=build_process(
            "Speckled buff",
            "6",
            Atmosphere.OXIDATION,
            build_glaze("Tenmoku", LayerMethod.DIPPED, 1, "All over"),
            build_glaze("Oatmeal", LayerMethod.BRUSHED, 2, "Top third"),
        ),
        liked_by=(MARA,),
    ),
    SamplePost(
        author=MODERATOR,
        age_hours=2,
        title="Serving bowl",
        stage=Stage.FINISHED,
        caption="Thinner on the rim this time, and it finally broke to brown.",
        pots=[FLOATING_BLUE_BOWL, replace(FLOATING_BLUE_BOWL, form=MUG)],
        process=build_process(
            "Speckled buff",
            "6",
            Atmosphere.OXIDATION,
            build_glaze("Floating Blue", LayerMethod.DIPPED, 2, "All over"),
        ),
        liked_by=(MARA, THEO),
        comments=[
            (THEO, "That rim! Did you slow cool?"),
            (MODERATOR, "No, just a ten-minute hold at the top. Slow cooling turned mine green."),
        ],
    ),
]
