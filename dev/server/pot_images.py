"""Draws sample photos of pots. A pot is a stack of shaded ellipses, drawn from foot to rim."""

import math
import random
from dataclasses import dataclass
from io import BytesIO
from itertools import pairwise

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter, ImageOps

CANVAS_PX = 1600
OUTPUT_PX = 1200
# The height of a horizontal circle relative to its width, as seen from slightly above.
ELLIPSE_RATIO = 0.2
UNGLAZED_FOOT_PX = 50
SHADE_SAMPLE_COUNT = 64

Color = tuple[int, ...]


@dataclass(frozen=True)
class Form:
    height_px: int
    # The control points of a Bézier curve of the radius, from foot to rim.
    radii_px: tuple[float, ...]
    has_handle: bool = False


@dataclass(frozen=True)
class Pot:
    form: Form
    clay_color: str
    body_color: str
    rim_color: str
    gloss: float = 0.55
    is_speckled: bool = False
    wall_color: str = "#dcd8d0"
    table_color: str = "#c6bfb3"


def mix_colors(start: Color, end: Color, fraction: float) -> Color:
    fraction = min(1, max(0, fraction))
    return tuple(round(a + (b - a) * fraction) for a, b in zip(start, end, strict=True))


def scale_color(color: Color, brightness: float) -> Color:
    return tuple(min(255, round(channel * brightness)) for channel in color)


def get_radius(form: Form, height_px: float) -> float:
    radii = form.radii_px
    while len(radii) > 1:
        radii = tuple(a + (b - a) * height_px / form.height_px for a, b in pairwise(radii))
    return radii[0]


def get_surface_color(pot: Pot, height_px: int, offset: float) -> Color:
    """`offset` runs from -1 at the left edge of the pot to 1 at its right edge."""
    waviness = math.sin(offset * 9) + 0.6 * math.sin(offset * 21 + 1)
    if height_px < UNGLAZED_FOOT_PX:
        return ImageColor.getrgb(pot.clay_color)
    rim_fraction = (height_px / pot.form.height_px - 0.58 + 0.02 * waviness) / 0.36
    return mix_colors(
        ImageColor.getrgb(pot.body_color), ImageColor.getrgb(pot.rim_color), rim_fraction
    )


def shade_ring(pot: Pot, height_px: int) -> list[Color]:
    slope = get_radius(pot.form, height_px + 1) - get_radius(pot.form, height_px)
    # The sine adds throwing rings.
    tilt = math.atan(slope) + 0.07 * math.sin(height_px / 8)
    colors = []
    for sample_index in range(SHADE_SAMPLE_COUNT):
        offset = 2 * (sample_index + 0.5) / SHADE_SAMPLE_COUNT - 1
        diffuse = max(0, math.cos(math.asin(offset) + 0.55)) * math.cos(0.7 * tilt + 0.3)
        highlight = math.exp(-(((offset + 0.45) / 0.11) ** 2) - (tilt + 0.2) ** 2 / 0.4)
        color = scale_color(get_surface_color(pot, height_px, offset), 0.58 + 0.5 * diffuse)
        colors.append(mix_colors(color, (255, 255, 255), pot.gloss * highlight))
    return colors


def fill_ellipse(canvas: Image.Image, center_y: int, radius: float, colors: list[Color]) -> None:
    """Fills a centered horizontal circle with `colors`, from left to right."""
    half_width, half_height = round(radius), round(radius * ELLIPSE_RATIO)
    size = (2 * half_width, 2 * half_height)
    gradient = Image.new("RGB", (len(colors), 1))
    gradient.putdata(colors)
    row = gradient.resize((size[0], 1), Image.Resampling.BILINEAR)
    mask = Image.new("1", size)
    ImageDraw.Draw(mask).ellipse((0, 0, *size), fill=1)
    position = (CANVAS_PX // 2 - half_width, center_y - half_height)
    canvas.paste(row.resize(size, Image.Resampling.NEAREST), position, mask)


def draw_background(pot: Pot, foot_y: int) -> Image.Image:
    canvas = Image.new("RGB", (CANVAS_PX, CANVAS_PX), pot.wall_color)
    draw = ImageDraw.Draw(canvas, "RGBA")
    draw.rectangle((0, foot_y - 260, CANVAS_PX, CANVAS_PX), fill=pot.table_color)
    foot_radius = pot.form.radii_px[0]
    for spread in range(10, 300, 20):
        left, right = CANVAS_PX / 2 - foot_radius - 20, CANVAS_PX / 2 + foot_radius + spread
        half_height = foot_radius * ELLIPSE_RATIO + 14 + spread / 14
        draw.ellipse((left, foot_y - half_height, right, foot_y + half_height), (40, 30, 20, 11))
    light = ImageOps.colorize(Image.radial_gradient("L"), "white", "#e4e2e0").resize(canvas.size)
    return ImageChops.multiply(canvas.filter(ImageFilter.BoxBlur(9)), light)


def draw_handle(canvas: Image.Image, pot: Pot, foot_y: int) -> None:
    center_x = CANVAS_PX / 2 + get_radius(pot.form, pot.form.height_px / 2)
    center_y = foot_y - pot.form.height_px / 2
    for inset in range(0, 34, 2):
        radius = pot.form.height_px * 0.36 - inset
        color = scale_color(ImageColor.getrgb(pot.body_color), 0.6 + 0.06 * math.sqrt(inset))
        ImageDraw.Draw(canvas).circle((center_x, center_y), radius, None, color, 70 - 2 * inset)


def draw_speckles(canvas: Image.Image, form: Form, foot_y: int) -> None:
    generator = random.Random(form.height_px)
    draw = ImageDraw.Draw(canvas, "RGBA")
    for _ in range(700):
        height_px = generator.uniform(0, form.height_px)
        angle = generator.uniform(-1.4, 1.4)
        radius = get_radius(form, height_px)
        x = CANVAS_PX / 2 + radius * math.sin(angle)
        y = foot_y - height_px + radius * ELLIPSE_RATIO * math.cos(angle)
        draw.circle((x, y), generator.uniform(1, 3.5), (62, 40, 26, generator.randint(50, 190)))


def draw_pot(pot: Pot) -> BytesIO:
    """Returns a square JPEG of `pot`."""
    form = pot.form
    foot_y = (CANVAS_PX + form.height_px) // 2 + 60
    canvas = draw_background(pot, foot_y)
    if form.has_handle:
        draw_handle(canvas, pot, foot_y)
    for height_px in range(0, form.height_px, 2):
        radius = get_radius(form, height_px)
        fill_ellipse(canvas, foot_y - height_px, radius, shade_ring(pot, height_px))
    if pot.is_speckled:
        draw_speckles(canvas, form, foot_y)

    rim_color = ImageColor.getrgb(pot.rim_color)
    interior_color = mix_colors(rim_color, ImageColor.getrgb(pot.body_color), 0.45)
    interior_colors = [scale_color(interior_color, 0.42 + 0.07 * step) for step in range(8)]
    rim_y, rim_radius = foot_y - form.height_px, form.radii_px[-1]
    fill_ellipse(canvas, rim_y, rim_radius, [scale_color(rim_color, 1.14), rim_color])
    fill_ellipse(canvas, rim_y, rim_radius - 26, interior_colors)

    output = BytesIO()
    canvas.resize((OUTPUT_PX, OUTPUT_PX)).save(output, "JPEG", quality=95)
    output.seek(0)
    return output
