"""SVG map tiles of the schematic city, in the Web Mercator tile scheme."""

from dataclasses import dataclass
from itertools import pairwise, product
from math import asinh, atan, ceil, degrees, floor, pi, radians, sinh, tan

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control

from dev.city.grid import BLOCKS_PER_MAIN_ROAD, convert_to_grid, convert_to_point
from dev.city.locations import DESTINATIONS, NEIGHBOURHOODS, TIGRIS_COURSE
from maqadi.common.geometry import Point

TILE_PIXELS = 256
MAX_ZOOM = 20
MIN_MAIN_ROAD_ZOOM = 10
MIN_LABEL_ZOOM = 12
MIN_STREET_ZOOM = 13


@dataclass(frozen=True)
class Palette:
    land: str
    street: str
    main_road: str
    water: str
    park: str
    label: str


PALETTES = {
    "light": Palette("#F0EFEA", "#FFFFFF", "#FFFFFF", "#BBD9F4", "#D5E9CF", "#6A6A70"),
    "dark": Palette("#24262B", "#33363C", "#3D4047", "#17304A", "#21352A", "#AEAEB2"),
}


class Tile:
    def __init__(self, zoom: int, x: int, y: int, palette: Palette) -> None:
        self.zoom, self.palette = zoom, palette
        self.origin = complex(x, y) * TILE_PIXELS
        self.world_pixels: int = TILE_PIXELS * 2**zoom
        # Line widths grow more slowly than the map's scale, as on real maps.
        self.line_scale = 1.6 ** (zoom - 15)
        corners = [
            convert_to_grid(self._unproject_pixel(complex(*corner)))
            for corner in product((0, TILE_PIXELS), repeat=2)
        ]
        self.columns = _build_covering_range([corner.real for corner in corners])
        self.rows = _build_covering_range([corner.imag for corner in corners])

    def render_svg(self) -> str:
        layers = [f'<rect width="100%" height="100%" fill="{self.palette.land}"/>']
        if self.zoom >= MIN_STREET_ZOOM:
            layers += [self._draw_parks(), self._draw_grid(1, self.palette.street, width=3.5)]
        layers.append(self._draw_river())
        if self.zoom >= MIN_MAIN_ROAD_ZOOM:
            layers.append(self._draw_grid(BLOCKS_PER_MAIN_ROAD, self.palette.main_road, width=12))
        if self.zoom >= MIN_LABEL_ZOOM:
            layers.append(self._draw_labels(NEIGHBOURHOODS))
        if self.zoom >= MIN_STREET_ZOOM:
            layers.append(self._draw_labels(DESTINATIONS))
        size = f'width="{TILE_PIXELS}" height="{TILE_PIXELS}"'
        return f'<svg xmlns="http://www.w3.org/2000/svg" {size}>{"".join(layers)}</svg>'

    def _draw_grid(self, block_step: int, colour: str, width: float) -> str:
        columns, rows = self.columns, self.rows
        segments = [[(x, rows[0]), (x, rows[-1])] for x in columns if x % block_step == 0]
        segments += [[(columns[0], y), (columns[-1], y)] for y in rows if y % block_step == 0]
        path = "".join(map(self._build_grid_path, segments))
        return self._draw_stroke(path, colour, width)

    def _draw_parks(self) -> str:
        path = "".join(
            self._build_grid_path([(x, y), (x + 1, y), (x + 1, y + 1), (x, y + 1)])
            for x, y in product(self.columns, self.rows)
            if hash((x // 2, y)) % 29 == 0
        )
        return f'<path d="{path}" fill="{self.palette.park}"/>'

    def _draw_river(self) -> str:
        pixels = [self._project_point(point) for point in TIGRIS_COURSE]
        curves = "".join(
            f"Q{_format_pixel(control)} {_format_pixel((control + end) / 2)}"
            for control, end in pairwise(pixels)
        )
        return self._draw_stroke(f"M{_format_pixel(pixels[0])}{curves}", self.palette.water, 52)

    def _draw_labels(self, locations: dict[str, Point]) -> str:
        labels = "".join(
            f'<text x="{pixel.real:.1f}" y="{pixel.imag - 24:.1f}">{name}</text>'
            for name, point in locations.items()
            if abs(pixel := self._project_point(point)) < 2 * TILE_PIXELS
        )
        return (
            f'<g fill="{self.palette.label}" stroke="{self.palette.land}" stroke-width="3"'
            ' paint-order="stroke" font-size="12" text-anchor="middle"'
            f' font-family="Noto Sans Arabic, Geeza Pro, sans-serif">{labels}</g>'
        )

    def _draw_stroke(self, path: str, colour: str, width: float) -> str:
        stroke_width = width * self.line_scale
        return f'<path d="{path}" fill="none" stroke="{colour}" stroke-width="{stroke_width:.1f}"/>'

    def _build_grid_path(self, positions: list[tuple[int, int]]) -> str:
        pixels = [self._project_point(convert_to_point(complex(x, y))) for x, y in positions]
        return "M" + "L".join(map(_format_pixel, pixels))

    def _project_point(self, point: Point) -> complex:
        x, y = (point.lng + 180) / 360, (1 - asinh(tan(radians(point.lat))) / pi) / 2
        return complex(x, y) * self.world_pixels - self.origin

    def _unproject_pixel(self, pixel: complex) -> Point:
        world = (pixel + self.origin) / self.world_pixels
        return Point(degrees(atan(sinh(pi * (1 - 2 * world.imag)))), world.real * 360 - 180)


@cache_control(public=True, max_age=86_400)
def serve_tile(request: HttpRequest, theme: str, zoom: int, x: int, y: int) -> HttpResponse:
    if theme not in PALETTES or zoom > MAX_ZOOM or max(x, y) >= 2**zoom:
        raise Http404
    svg = Tile(zoom, x, y, PALETTES[theme]).render_svg()
    return HttpResponse(svg, content_type="image/svg+xml")


def _build_covering_range(values: list[float]) -> range:
    return range(floor(min(values)) - 1, ceil(max(values)) + 2)


def _format_pixel(pixel: complex) -> str:
    return f"{pixel.real:.1f},{pixel.imag:.1f}"
